/* A strip over the app's header, in the colour of the sandbox's handle, so that the screen stays in view. */
#phone-app form {
	position: fixed;
	inset: 4px 4px auto;
	z-index: 9999;
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 2px 6px;
	padding: 4px 12px 8px;
	border-radius: 16px;
	background: #854a00;
	color: #fff;
	font:
		14px/1.3 Rubik-Regular,
		sans-serif;

	small {
		width: 100%;
	}

	input,
	span {
		flex-grow: 1;
	}

	input,
	button {
		min-height: 32px;
		padding: 0 12px;
		border: 0;
		border-radius: 8px;
		background: #fff;
		color: #1a1a24;
		font: inherit;
	}
}
