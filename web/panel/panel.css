#panel {
	--card: light-dark(#fff, #1e2039);
	--line: light-dark(#c9ccdb, #464a73);
	--muted: light-dark(#585f6e, #a9aec0);
	color: light-dark(#1a1a24, #f7f7f7);
	font:
		14px/1.4 Rubik-Regular,
		sans-serif;

	h2,
	h3,
	b {
		margin: 0;
		font: inherit;
		font-family: Rubik-SemiBold, sans-serif;
	}

	h2 {
		font-size: 20px;
	}

	p {
		margin: 0;
		overflow-wrap: anywhere;
	}

	small {
		display: block;
		color: var(--muted);
		font-size: 13px;
	}

	section {
		display: grid;
		gap: 8px;
		padding: 14px 16px;
		border-radius: 16px;
		background: var(--card);
	}

	button,
	input,
	select {
		min-height: 32px;
		box-sizing: border-box;
		padding: 4px 10px;
		border: 1px solid var(--line);
		border-radius: 8px;
		background: var(--card);
		color: inherit;
		font: inherit;
	}

	button {
		cursor: pointer;
	}

	.controls {
		display: flex;
		flex-wrap: wrap;
		align-items: center;
		gap: 6px;
	}

	.spread {
		justify-content: space-between;

		button {
			min-height: 24px;
			padding-block: 0;
			font-size: 13px;
		}
	}

	.branch input {
		width: 9em;
	}

	.sheet {
		position: fixed;
		inset: 0;
		z-index: 10000;
		display: grid;
		align-content: start;
		gap: 12px;
		padding: 16px;
		overflow: auto;
		background: light-dark(#e4e6ef, #06060e);
	}

	/* Narrower than the page's margin, so that it covers nothing of the app. */
	.handle {
		position: fixed;
		top: 40%;
		right: 0;
		z-index: 10001;
		padding: 10px 0;
		border: 0;
		border-radius: 8px 0 0 8px;
		background: #854a00;
		color: #fff;
		font-size: 11px;
		line-height: 15px;
		writing-mode: vertical-rl;
	}

	@media (min-width: 860px) {
		.sheet {
			inset: 0 auto 0 calc(100% + 32px);
			width: 388px;
			padding: 0;
		}
	}
}
