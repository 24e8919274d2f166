<resources>
  <color name="splashscreen_background">#12100D</color>
  <color name="colorAccent">#F5BE55</color>
</resources>