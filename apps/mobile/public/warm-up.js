// A process's first formatter takes as long as drawing a screen, since it reads the browser's list of locales.
// This worker has that done on another thread while the app starts.
new Intl.DateTimeFormat(navigator.language, { dateStyle: "medium", timeStyle: "short" }).format();
new Intl.NumberFormat(navigator.language, { style: "currency", currency: "USD" }).format(0);
new Intl.Collator().compare("a", "b");
close();
