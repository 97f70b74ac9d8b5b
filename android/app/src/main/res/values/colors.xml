<resources>
    <color name="primary">#B53A0B</color>
    <color name="page">#FAF6F3</color>
    <color name="hero_start">#2B1710</color>
    <color name="hero_end">#6B2810</color>
</resources>
