<!doctype html>
<html lang="es">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light dark" />
		<link rel="icon" href="/desk/icon.svg" />
		<link rel="stylesheet" href="/desk/desk.css" />
		<link rel="stylesheet" href="/desk/requests.css" />
		<title>Mesa de asesores</title>
		<script type="module" src="/desk/main.js"></script>
	</head>
	<body></body>
</html>
