button,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
label,
input {
  cursor: pointer;
  accent-color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  border-radius: 99px;
  font-size: 13px;
  white-space: nowrap;
}
button:active {
  opacity: 0.7;
}
button .glyph {
  font-size: 16px;
}

select {
  height: 32px;
  padding: 0 6px;
  border: 1px solid var(--edge);
  border-radius: 10px;
  font-size: 13px;
}

.tinted {
  height: 32px;
  padding: 0 12px;
  background: var(--tint);
  color: var(--on-tint);
  font-weight: 700;
}
.tinted:hover {
  background: var(--deep-tint);
}

.quiet {
  min-height: 24px;
  padding: 0;
  color: var(--primary);
  font-weight: 500;
}
.quiet:hover {
  color: var(--night);
}

.check {
  height: 28px;
  padding: 0 10px;
  border: 1px solid var(--border);
}
.check:hover {
  background: var(--wash);
}
.check[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--card);
}

.lever {
  display: inline-flex;
  align-items: center;
  gap: 7px;
  font-size: 13px;
  white-space: nowrap;
}
.lever input {
  width: 34px;
  height: 20px;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, var(--card) 7px, transparent 8px) left /
    20px no-repeat #8493a8;
  transition: background 120ms;
}
.lever input:checked {
  background-color: var(--primary);
  background-position: right;
}
