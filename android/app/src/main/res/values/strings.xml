<resources>
    <string name="app_name">MedicalYoga</string>
</resources>
