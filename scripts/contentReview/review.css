@page {
  size: letter;
  margin: 0.7in 0.65in;
  font:
    8pt Cairo,
    sans-serif;
  color: var(--textSecondary);
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
  }
}
body {
  margin: 0;
  font:
    9.5pt/1.4 Cairo,
    sans-serif;
  color: var(--text);
  print-color-adjust: exact;
}
@media screen {
  body {
    max-width: 7.2in;
    margin: 0.5in auto;
  }
  section {
    margin-bottom: 0.7in;
  }
}
section + section {
  break-before: page;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 30pt;
}
h2 {
  font-size: 20pt;
  color: var(--primary);
}
h3 {
  margin: 0;
  font-size: 12pt;
  color: var(--primary);
}
a {
  color: inherit;
  text-decoration: none;
}
ol {
  margin: 4pt 0;
  padding-left: 16pt;
}
li {
  margin-bottom: 3pt;
}
table {
  width: 100%;
  margin: 8pt 0;
  border-collapse: collapse;
  table-layout: fixed;
}
tr {
  break-inside: avoid;
}
th,
td {
  padding: 2.5pt 5pt;
  border-bottom: 0.5pt solid var(--divider);
  text-align: left;
  vertical-align: top;
  overflow-wrap: break-word;
}
th {
  font-size: 8pt;
  color: var(--textSecondary);
}
th.title {
  padding-left: 0;
  border-bottom: 1.5pt solid var(--primary);
  font-size: 12pt;
  color: var(--primary);
}
.cover {
  font-size: 10.5pt;
}
.cover header {
  padding: 40pt 28pt;
  border-radius: 10pt;
  background: var(--brandDark);
  color: var(--onBrand);
  font-size: 13pt;
}
.notice {
  margin: 16pt 0;
  padding: 10pt 14pt;
  border-radius: 6pt;
  background: var(--warningContainer);
  color: var(--warning);
  font-weight: 700;
}
.contents td {
  padding-block: 3.5pt;
}
.summary {
  font-size: 12pt;
}
.stage {
  background: var(--primaryContainer);
  break-after: avoid;
}
.label {
  font-weight: 700;
  color: var(--textSecondary);
}
.level {
  text-transform: capitalize;
}
.secondary,
.review {
  font-size: 8.5pt;
  color: var(--textSecondary);
}
.dose {
  font-size: 10.5pt;
  font-weight: 700;
}
.caution,
.mark {
  color: var(--warning);
}
.critical {
  display: block;
  padding-left: 10pt;
  font-size: 8.5pt;
  font-weight: 700;
  color: var(--critical);
}
.unverified {
  background: var(--warningContainer);
  color: var(--text);
}
.sign-off {
  margin-top: 12pt;
  padding: 10pt 12pt;
  border: 1.5pt solid var(--primary);
  border-radius: 6pt;
  break-before: avoid;
  break-inside: avoid;
}
.decision {
  margin-right: 20pt;
}
.decision::before {
  display: inline-block;
  width: 9pt;
  height: 9pt;
  margin-right: 5pt;
  border: 1pt solid;
  vertical-align: -2pt;
  content: '';
}
.fields {
  display: grid;
  grid-template-columns: 3fr 2fr 3fr 2fr;
  gap: 12pt;
  margin-top: 30pt;
}
.fields span {
  border-top: 0.75pt solid;
  font-size: 8pt;
}
