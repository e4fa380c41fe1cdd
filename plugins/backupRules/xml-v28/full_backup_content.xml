<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Include rules omit everything that they do not list. -->
<full-backup-content>
  <include domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="media" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
