<resources>
    <color name="page">#FAFAF9</color>
    <color name="accent">#0F5C4D</color>
    <color name="mark_ground">#0F5C4D</color>
    <color name="mark_door">#F2C96B</color>
</resources>
