<resources>
    <string name="app_name">Medical Yoga</string>
</resources>
