<!doctype html>
<html lang="es">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light dark" />
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="./page.css" />
		<title>Microcrédito</title>
	</head>
	<body>
		<main id="app"></main>
		<aside id="panel" lang="en" aria-label="Sandbox"></aside>
		<aside id="phone-app" lang="en" aria-label="Simulated phone"></aside>
		<script type="module" src="./main.jsx"></script>
	</body>
</html>
