<?xml version="1.0" encoding="utf-8"?>
<!-- Nothing goes to the cloud. From Android 12, a direct transfer to a new phone may still carry the user's projects. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
</data-extraction-rules>
