.stage {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: safe center;
  gap: 20px;
  max-width: 100%;
  height: 100vh;
  padding: 16px 24px;
  overflow-x: auto;
  background: var(--edge);
}

/* Only where the desk fits beside the phones, or they would cover it. */
@media (width >= 880px) {
  .stage:has(.phone:only-child) {
    position: sticky;
    top: 0;
  }
}
@media (width >= 1290px) {
  .stage {
    position: sticky;
    top: 0;
  }
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  height: 100%;
  max-height: 900px;
  padding-bottom: 10px;
  overflow: hidden;
  border: 8px solid #0f172a;
  border-radius: 40px;
  background: var(--card);
  box-shadow: 0 8px 24px #0f172a33;
}
.phone figcaption {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 30px;
  padding: 6px 22px 0;
  font-size: 13px;
  font-weight: 700;
}
.phone figcaption :first-child {
  flex: 1;
}
.phone figcaption .glyph {
  font-size: 16px;
}
.phone iframe {
  flex: 1;
  width: 390px;
  border: 0;
}
