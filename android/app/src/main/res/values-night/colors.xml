<resources>
  <color name="accent">#FFB366</color>
  <color name="background">#131313</color>
</resources>
