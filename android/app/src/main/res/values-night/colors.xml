<resources>
    <color name="accent">#9B6DFA</color>
    <color name="background">#0E0B15</color>
</resources>
