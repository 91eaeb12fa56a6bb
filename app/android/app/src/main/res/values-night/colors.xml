<resources>
    <color name="background">#14171b</color>
    <color name="accent">#74b3f7</color>
</resources>
