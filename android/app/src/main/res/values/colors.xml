<resources>
    <color name="brand">#6759EF</color>
    <color name="ground">#FFFFFF</color>
</resources>
