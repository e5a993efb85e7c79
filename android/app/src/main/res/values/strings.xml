<resources>
    <string name="app_name">Replydeck</string>
</resources>
