<resources>
    <string name="app_name">Microcredit</string>
</resources>
