<resources>
    <string name="app_name">OB Steady</string>
</resources>
