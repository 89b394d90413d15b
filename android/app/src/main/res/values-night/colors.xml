<resources>
    <color name="page">#0C0A09</color>
    <color name="accent">#6FD3B5</color>
</resources>
