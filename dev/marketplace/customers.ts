/** Invented people from all four language regions. */
const NAMES = `
  Käthi Müller, François Rey, Luca D’Angelo, Anne-Marie Favre, Reto Caduff, Sara Bianchi, Ana Jovanović,
  Ueli Zürcher, Chloé Rochat, Giulia Bernasconi, Beat Aebischer, Ladina Camenisch, Noémie Béguin,
  Matteo Rezzonico, Regula Wyss, Jean-Luc Pittet, Arben Krasniqi, Vreni Lüthi, Gian Derungs, Inês Ferreira,
  Hansruedi Gerber, Hélène Chappuis, Chiara Cattaneo, Jürg Bärtschi, Maël Monnier, Selin Yılmaz,
  Franziska Röthlisberger, Nicolò Pedrazzini, Céline Jaquet, Urs Hofstetter, Seraina Casutt, Loïc Berset,
  Priya Sivakumar, Barbara Stähli, Elio Morandi, Océane Dubuis, Res Schüpbach, Flurina Tschuor,
  Thérèse Maillard, Simon Käser, Mirjam Zbinden, Aurélie Golay, Davide Lurati, Christoph Ämmer,
  Corina Cadonau, Yves Perrenoud, Marianne Burri, Tiago Almeida, Federica Galli, Peter Ryser, Léa Vuilleumier,
  Monika Kälin, Dario Pellanda, Sandrine Cottier, Fritz Hänni, Elira Gashi, Mathilde Roulin, Nora Baumann,
  Andri Caviezel, Silvia Quadri, Benoît Gaillard, Esther Moser, Samuel Frei, Mélanie Bovet, Lorenzo Crivelli`
  .split(',')
  .map((name) => name.trim().split(' '));

/** Goes round a list for ever. */
export const cycle = <Item>(items: readonly Item[], index: number) => items[index % items.length] as Item;

/** Past the end of the list, first and last names pair up anew. */
export function customer(index: number) {
  const [firstName] = cycle(NAMES, index);
  const [, lastName] = cycle(NAMES, index + Math.floor(index / NAMES.length));
  const line = String(100 + ((index * 37) % 9900)).padStart(4, '0');
  return {
    customerName: `${firstName} ${lastName}`,
    customerPhone: `+41${cycle([79, 78, 76], index)}555${line}`,
  };
}
