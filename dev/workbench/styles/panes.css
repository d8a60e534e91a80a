.pane {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}
.pane > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 10px;
  margin-bottom: 10px;
}
.pane > header .hint {
  width: 100%;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.switches {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}

.work {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 6px;
}
.work button {
  flex-direction: column;
  height: 72px;
  padding: 12px 0 0;
  border-radius: 10px;
  font-size: 12px;
  line-height: 1.1;
  white-space: normal;
}
.work .glyph {
  font-size: 22px;
}

.logins {
  margin-bottom: -8px;
}
.logins li {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}
.logins li > div {
  flex: 1;
  min-width: 0;
  margin-left: 4px;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
}
.badge.brand {
  background: var(--tint);
  color: var(--on-tint);
}
.badge.good {
  background: #dcfce7;
  color: #166534;
}
.badge.warn {
  background: #fef3c7;
  color: #92400e;
}
.badge.info {
  background: #e0f2fe;
  color: #075985;
}
.badge.plain {
  background: var(--wash);
  color: #475569;
}

/* Tall enough for the longest check, so that the panes below stay still. */
.steps {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: center;
  gap: 8px 14px;
  min-height: 112px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--night);
  color: var(--card);
}
.steps dt {
  color: var(--deep-tint);
  font-weight: 700;
}

.permissions {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(132px, 1fr));
  gap: 2px 6px;
  font-size: 13px;
}
.permissions label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
}
