<resources>
    <color name="background">#000000</color>
    <color name="keyboard_background">#0A0A0A</color>
    <color name="primary">#30D158</color>
</resources>
