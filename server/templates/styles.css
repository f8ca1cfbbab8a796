:root {
  color-scheme: light dark;
  --primary: light-dark(#1557c0, #7fb2ff);
  --text-secondary: light-dark(#4d5967, #a9b4c2);
}
* {
  margin: 0;
  box-sizing: border-box;
}
body {
  max-width: 52rem;
  margin: auto;
  padding: 16px;
  font:
    15px/1.5 system-ui,
    sans-serif;
  color: light-dark(#121820, #eef2f6);
  background: light-dark(#f3f5f7, #0d1117);
  overflow-wrap: anywhere;
}
header,
nav,
form,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header,
.heading {
  justify-content: space-between;
}
main,
article {
  display: grid;
  gap: 12px;
}
h1 {
  margin-top: 24px;
  font-size: 28px;
}
h2 {
  font-size: 17px;
}
article {
  padding: 16px;
  border: 1px solid light-dark(#d9dfe6, #2a3441);
  border-radius: 16px;
  background: light-dark(#ffffff, #161c24);
}
a,
button,
.notice {
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
a:hover,
a[aria-current='true'] {
  background: light-dark(#e4edfc, #172a47);
}
button {
  color: light-dark(#ffffff, #08172e);
  background: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
.details {
  color: var(--text-secondary);
  font-size: 13px;
}
.message {
  white-space: pre-wrap;
}
.empty {
  padding: 48px 16px;
  color: var(--text-secondary);
  text-align: center;
}
.chip {
  padding: 4px 12px;
  border-radius: 16px;
  font-size: 13px;
  font-weight: 600;
  text-transform: capitalize;
}
.pending,
.notice {
  color: light-dark(#7d4e00, #f6c356);
  background: light-dark(#fdefcb, #372a0b);
}
.approved {
  color: light-dark(#12683a, #62d692);
  background: light-dark(#dff3e6, #12301f);
}
.declined {
  color: light-dark(#b3201a, #ff8f85);
  background: light-dark(#fde4e1, #431a17);
}
