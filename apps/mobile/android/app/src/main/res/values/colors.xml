<resources>
    <color name="accent">#0e7490</color>
    <color name="background">#f8fafc</color>
    <color name="icon_background">#0f172a</color>
</resources>
