// `dueleaf.statements.document` supplies every text, translated and formatted.
#let data = json(bytes(sys.inputs.document))

#let brand = rgb("#15803d")
#let brand-tint = rgb("#ebf7ef")
#let secondary = rgb("#4a5a78")
#let divider = 0.5pt + rgb("#dde2ea")
#let subtotal-fill = rgb("#f3f5f9")
#let cell-inset = (x: 6pt, y: 6.5pt)
#let side-margin = 16mm
#let content-width = 210mm - 2 * side-margin

#set document(title: data.title + " · " + data.customer, author: data.business, date: none)
#set text(
  font: "Rubik",
  size: 9pt,
  fill: rgb("#101c36"),
  lang: data.language,
  number-width: "tabular",
)
#set par(leading: 0.75em, spacing: 0.9em)
#set page(
  paper: "a4",
  margin: (x: side-margin, top: 20mm, bottom: 20mm),
  header: context if here().page() > 1 {
    set text(size: 8pt, fill: secondary)
    grid(columns: (1fr, auto), gutter: 8mm, data.title + " · " + data.customer, data.period)
  },
  footer: context {
    set text(size: 8pt, fill: secondary)
    let page-label = data
      .page_label
      .replace("{number}", str(here().page()))
      .replace("{count}", str(counter(page).final().first()))
    let mark = box(baseline: 20%, image("/pages/templates/leaf.svg", height: 8pt))
    grid(
      columns: (1fr, auto, 1fr),
      gutter: 8mm,
      align: (start, center, end),
      data.business, page-label, box(text(lang: "en")[#mark Dueleaf]),
    )
  },
)
#set table(inset: cell-inset, stroke: (bottom: divider, rest: none))
#set table.cell(breakable: false)
#show heading: set text(size: 11pt, weight: 600)
#show heading: set block(above: 8mm, below: 3mm)

#let isolate-text(body) = "\u{2068}" + body + "\u{2069}"
#let render-caption(body) = text(size: 8pt, fill: secondary, body)
#let render-strong(body) = text(weight: 600, body)
#let render-header(titles) = table.header(
  ..titles.map(title => table.cell(fill: brand, text(size: 8pt, weight: 600, fill: white, title))),
)
#let render-subtotal((label, amount)) = (
  table.cell(colspan: 4, fill: subtotal-fill, render-strong(label)),
  table.cell(fill: subtotal-fill, render-strong(amount)),
)
#let render-row((date, title, note, ..amounts)) = (
  date,
  if note == "" { title } else { title + "  " + text(fill: secondary, note) },
  ..amounts,
)
#let render-heading(section) = heading[
  #section.title #h(2pt) #text(weight: 400, render-caption(section.hint))
]
#let render-title(title, subtitle) = {
  par(text(size: 16pt, weight: 600, title))
  par(text(fill: secondary, subtitle))
}

#grid(
  columns: (1fr, auto),
  gutter: 10mm,
  align: (start, end),
  render-title(data.business, data.phone),
  render-title(text(fill: brand, data.title), data.issued),
)
#v(2mm)
#line(length: 100%, stroke: 1.2pt + brand)
#v(3mm)

#grid(
  columns: (1fr, 78mm),
  gutter: 10mm,
  pad(top: 4.5mm)[
    #render-caption(data.customer_label) #parbreak()
    #text(size: 13pt, weight: 600, data.customer) #v(2mm)
    #render-caption(data.period_label) #parbreak()
    #text(size: 10pt, data.period)
  ],
  block(width: 100%, inset: 4.5mm, radius: 3mm, fill: brand-tint)[
    #text(weight: 600, fill: brand, data.headline.label) #v(1.5mm)
    #let amount-size = if data.headline.amount.clusters().len() > 16 { 14pt } else { 21pt }
    #par(spacing: 3mm, text(size: amount-size, weight: 700, data.headline.amount))
    #v(1mm)
    #text(fill: secondary, data.headline.as_of)
    #for note in data.headline.notes [#parbreak() #text(weight: 500, note)]
  ],
)
#v(3mm)

#block(width: 100%, radius: 3mm, stroke: divider, grid(
  columns: data.totals.map(_ => 1fr),
  inset: (x: 3mm, y: 3.5mm),
  stroke: (x, _) => if x > 0 { (left: divider) },
  ..data.totals.map(((label, amount)) => [#render-caption(label) #parbreak() #render-strong(amount)]),
))

// Typst lays out each cell of an `auto` row or column twice, which doubles a long statement's time.
#let amount-widths = data.entries.amount_lengths.map(length => (
  calc.max(length, 9) * 5.6pt + 2 * cell-inset.x
))
#let date-width = 23mm
#let details-width = content-width - date-width - amount-widths.sum()
#let measure-row-height((_, details, ..)) = (
  measure(details, width: details-width - 2 * cell-inset.x).height + 2 * cell-inset.y
)
#let entry-rows = data.entries.rows.map(render-row)
#render-heading(data.entries)
#context table(
  columns: (date-width, details-width, ..amount-widths),
  rows: (auto, auto, ..entry-rows.map(measure-row-height), auto),
  // Decimal points line up at the right in every language.
  align: (start, start, right, right, right),
  render-header(data.entries.columns),
  ..render-subtotal(data.entries.opening),
  ..if entry-rows == () {
    (table.cell(colspan: 5, align: center, inset: 8mm, text(fill: secondary, data.entries.empty)),)
  },
  ..entry-rows.flatten(),
  ..render-subtotal(data.entries.closing),
)

#if data.cheques.rows != () {
  render-heading(data.cheques)
  table(
    columns: (30mm, 1fr, auto),
    align: (start, start, right),
    render-header(data.cheques.columns),
    ..data.cheques.rows.map(render-row).flatten(),
  )
}

#if data.payment.lines != () {
  show regex("https?://[^\\s\u{2069}]+"): url => link(url.text, text(fill: brand, url))
  block(above: 8mm, width: 100%, inset: 4.5mm, radius: 3mm, stroke: divider, breakable: false)[
    #text(size: 11pt, weight: 600, data.payment.title) #v(1mm)
    #data.payment.lines.map(isolate-text).join("\n")
  ]
}
