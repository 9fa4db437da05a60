body {
  margin: 0;
  background: #f8f9fa;
  color: #333;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  gap: 20px;
  align-items: center;
  justify-content: space-between;
  padding: 0 20px;
  border-bottom: 1px solid #e1e5e9;
  background: #fff;
}
h1 {
  font-size: 20px;
}
h2 {
  margin: 0 0 12px;
  font-size: 18px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 20px;
  max-width: 1100px;
  margin: auto;
  padding: 20px;
}
section {
  max-height: 360px;
  overflow: auto;
  padding: 20px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 4px #0000001a;
}
.wide {
  grid-column: 1 / -1;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 6px 12px 6px 0;
  border-bottom: 1px solid #f0f0f0;
  text-align: left;
}
th,
tbody:empty::before {
  color: #666;
}
tbody:empty::before {
  content: attr(data-empty);
}
form,
label {
  display: grid;
  gap: 4px;
}
form {
  gap: 12px;
}
input,
select,
button {
  padding: 8px 12px;
  border: 1px solid #8a9199;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
button {
  border-color: #1565c0;
  color: #1565c0;
  font-weight: 600;
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: #1565c0;
  color: #fff;
}
