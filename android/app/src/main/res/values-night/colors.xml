<resources>
    <color name="ground">#0E0E1C</color>
</resources>
