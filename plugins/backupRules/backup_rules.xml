<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The same rules as in data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
  <include domain="database" path="RKStorage-wal" />
  <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
