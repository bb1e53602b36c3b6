<resources>
    <color name="background">#0B1A1C</color>
    <color name="primary">#5FD0CE</color>
</resources>
