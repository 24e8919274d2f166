<resources>
  <color name="splashscreen_background">#F7F2E8</color>
  <color name="iconBackground">#F7F2E8</color>
  <color name="colorPrimary">#F2B134</color>
  <color name="notification_icon_color">#F2B134</color>
  <color name="colorAccent">#805000</color>
</resources>