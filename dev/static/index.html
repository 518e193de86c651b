<!doctype html>
<!-- Expo's own web address would load the phone's entry point. -->
<html lang="en">
  <head>
    <meta http-equiv="refresh" content="0; url=preview.html" />
    <title>Offramp</title>
  </head>
</html>
