<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Only the listed paths are copied, which leaves out the models and
  the credentials (datastore/ and google_signin_prefs.xml).
-->
<data-extraction-rules>
  <!-- No photos: over 25 MB, the cloud backup skips the whole app. -->
  <cloud-backup>
    <include domain="file" path="SQLite/" />
    <include domain="file" path="mmkv/" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite/" />
    <include domain="file" path="mmkv/" />
    <include domain="file" path="photos/" />
  </device-transfer>
</data-extraction-rules>
