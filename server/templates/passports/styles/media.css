@media print, (min-width: 700px) {
  .identity {
    grid-template-columns: 1fr 1fr;
  }
  .drawing svg {
    margin-right: 0;
  }
  h1 {
    font-size: 3rem;
  }
  .key-facts,
  .findings {
    grid-template-columns: repeat(4, 1fr);
  }
  .findings li {
    gap: 0.75rem;
    padding: 0.8rem;
  }
  .card {
    padding: 1.5rem;
  }
}
@media screen and (min-width: 960px) {
  main {
    display: grid;
    grid-template-columns: 15rem minmax(0, 1fr);
    align-items: start;
    gap: 12px;
  }
  .summary {
    grid-column: 1 / -1;
  }
  nav {
    display: block;
    position: sticky;
    top: 16px;
  }
  nav a {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 44px;
    padding: 0 0.75rem;
    border-radius: 12px;
    color: var(--heading);
    font-size: 0.95rem;
    font-weight: 600;
    text-decoration: none;
  }
  nav a:hover {
    background: var(--card);
  }
  .card {
    scroll-margin-top: 16px;
  }
  footer.frame {
    padding-left: calc(15rem + 32px);
  }
}
@media print {
  html {
    font-size: 13px;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    background: none;
    font-size: 1rem;
  }
  .hero {
    padding: 1.5rem 0.5rem;
    border-radius: 16px;
  }
  main.frame {
    padding: 0;
  }
  .card {
    margin: 0;
    padding: 1.25rem 0;
    border-width: 0 0 1px;
    border-radius: 0;
    box-shadow: none;
  }
  .card,
  .lead,
  .entries li,
  .groups > div,
  footer {
    break-inside: avoid;
  }
  #history,
  #mot,
  #service,
  #records {
    break-inside: auto;
  }
  .lead {
    break-after: avoid;
  }
  footer.frame {
    padding: 1rem 0 0;
  }
}
