main {
  max-width: 24rem;
  margin-inline: auto;
  text-align: center;
}

h1 {
  font-size: 1.1875rem;
}

p {
  color: var(--text-secondary);
}

.illustration {
  display: grid;
  width: 5rem;
  margin: 3rem auto 2.5rem;
  padding: 1.25rem;
  border-radius: 50%;
  background: #15803d29;
  box-shadow: 0 0 0 1rem #15803d12;
  color: var(--brand);
}
