<!-- The colors of src/theme/themes.ts that are visible before JavaScript runs. -->
<resources>
    <color name="background">#F5F5F7</color>
    <color name="keyboard_background">#EDEDF1</color>
    <color name="primary">#14732F</color>
    <color name="logo_background">#30D158</color>
    <color name="logo_foreground">#04210D</color>
</resources>
