/* Each control sets the ring's colour for the ground that it stands on. */
:focus-visible,
input:is([type='date'], [type='time']):focus-within {
  outline: 2px solid light-dark(#0c655b, #7bd6c6);
  outline-offset: 2px;
}

/* A whole screen takes the focus only to say where Tab starts. */
main:focus-visible {
  outline: none;
}

/* A Field draws the ring round its whole box. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* A scrolling region fills the window, so its ring goes inside. */
div:not([role]):focus-visible {
  outline-offset: -2px;
}
