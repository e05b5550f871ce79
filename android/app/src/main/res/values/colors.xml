<resources>
  <color name="accent">#A34700</color>
  <color name="background">#F6F6F6</color>
  <color name="icon_background">#FFF1E3</color>
  <color name="primary">#FF9A3E</color>
</resources>
