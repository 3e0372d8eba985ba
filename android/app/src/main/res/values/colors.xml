<resources>
    <color name="accent">#6D29D9</color>
    <color name="background">#F8F6FC</color>
    <color name="bootsplash_background">#6D29D9</color>
</resources>
