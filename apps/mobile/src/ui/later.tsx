import { type ReactNode, useEffect, useState } from "react";

/** Resolves once what has been drawn so far is on the screen. */
export const painted = () => new Promise((done) => requestAnimationFrame(() => setTimeout(done)));

/** Draws its content a frame after what is around it, which so comes sooner. It must not push that aside. */
export function Later({ children }: { children: ReactNode }) {
  const [due, setDue] = useState(false);
  useEffect(() => void painted().then(() => setDue(true)), []);
  return due && children;
}
