<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. RKStorage is AsyncStorage's database; its log has the latest writes. -->
<data-extraction-rules>
  <!-- No photos: past 25 MB Android backs up nothing at all. -->
  <cloud-backup>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-wal" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
