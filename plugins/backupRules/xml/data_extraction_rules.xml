<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. A section with an include rule omits everything that it does not list. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="media" />
  </device-transfer>
</data-extraction-rules>
