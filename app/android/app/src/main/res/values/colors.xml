<resources>
    <color name="background">#ffffff</color>
    <color name="accent">#1668c4</color>
    <color name="icon_background">#1668c4</color>
</resources>
