<!doctype html>
<html lang="es">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light dark" />
		<link rel="icon" href="./icon.svg" />
		<title>Mesa de asesores</title>
		<script type="module" src="./main.jsx"></script>
	</head>
	<body>
		<div id="desk"></div>
	</body>
</html>
