<!-- From Android 12, allowBackup="false" does not prevent a transfer to a new device, which
     could not decrypt the stored credentials. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
