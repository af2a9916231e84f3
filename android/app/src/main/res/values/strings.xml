<resources>
  <string name="app_name">Depthmark</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <string name="widget_currentjob_description" translatable="false">The name, calculations and running total of your current job.</string>
  <string name="widget_shortcuts_description" translatable="false">Open a calculator in one tap.</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>