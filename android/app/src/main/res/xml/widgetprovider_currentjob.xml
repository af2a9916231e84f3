<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:minWidth="130dp"
    android:minHeight="110dp"
    android:targetCellWidth="4"
    android:targetCellHeight="2"



    android:resizeMode="horizontal|vertical"

    android:description="@string/widget_currentjob_description"

    android:initialLayout="@layout/rn_widget"
    android:previewImage="@drawable/currentjob_preview"



    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen">
</appwidget-provider>
