<resources>
  <color name="splashscreen_background">#0F1215</color>
  <color name="iconBackground">#FFC933</color>
  <color name="colorPrimary">#023c69</color>
  <color name="activityBackground">#0F1215</color>
</resources>