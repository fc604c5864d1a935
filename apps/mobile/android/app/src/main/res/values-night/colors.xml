<resources>
    <color name="accent">#22d3ee</color>
    <color name="background">#030711</color>
</resources>
