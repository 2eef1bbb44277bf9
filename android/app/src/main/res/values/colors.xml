<resources>
    <color name="background">#F8FAFD</color>
    <color name="primary">#1765CC</color>
    <color name="launcher_background">#FFFFFF</color>
</resources>
