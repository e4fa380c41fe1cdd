.avatar {
  width: 88px;
  height: 88px;
  border-radius: 50%;
  object-fit: cover;
}

nav .button {
  min-height: 52px;
  padding: 8px;
  font-size: clamp(0.8rem, 4.6vw, 0.9rem);
}

nav .button[aria-current='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}

.gallery {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}

.gallery img,
.gallery video {
  display: block;
  width: 100%;
  height: auto;
  max-height: 90vh;
  background: var(--surfaceMuted);
  object-fit: contain;
}

.gallery video {
  background: var(--viewerBackground);
}

.gallery a:focus-visible {
  outline-offset: -3px;
}

audio {
  width: 100%;
}

.heading {
  display: grid;
  gap: 4px;
}

.badge {
  color: var(--accent);
  font-size: 0.8rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

blockquote {
  color: var(--accent);
  font-size: clamp(1.1rem, 8.5vw, 1.5rem);
  font-weight: 600;
  line-height: 1.25;
}

.heart {
  flex: none;
  width: 1.3rem;
  height: 1.3rem;
  fill: none;
  stroke: var(--accent);
  stroke-linejoin: round;
  stroke-width: 2;
}

.heart.filled {
  fill: var(--accent);
}

.hearts {
  display: flex;
  gap: 10px;
  font-size: 0.9rem;
}

/* A form returns to one of these, with what is above it still in view. */
.feedback,
.comment {
  scroll-margin-top: 50vh;
}

.comment {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--background);
}

.comment .muted {
  display: inline-block;
}

.comment summary {
  list-style: none;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(45%, 10rem), 1fr));
  gap: 12px;
}

.capitalized::first-letter {
  text-transform: uppercase;
}

.tile img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 20px;
  object-fit: cover;
}
