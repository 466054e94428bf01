// A browser has no steps to send, and nothing wakes a closed page.
