<resources>
    <color name="background">#E4F1EF</color>
    <color name="primary">#0F7577</color>
    <color name="bootsplash_background">#0e3c47</color>
</resources>
