import { millisecondsInDay } from 'date-fns/constants';

import type { Offer } from '@domain/schemas/offer';

import type { Clock } from '../clock';
import { drawPicture, type Picture } from './pictures';
import type { Shop } from '../marketplace/shop';

interface Product extends Pick<Offer, 'name' | 'description' | 'priceRappen' | 'unit' | 'category'> {
  pictures: Picture[];
  /** What customers usually take. */
  quantities: number[];
  /** How the offer stands once the demo's customers have reserved. */
  afterSales: Pick<Offer, 'stock'> & Partial<Pick<Offer, 'status'>>;
}

const PRODUCTS: Product[] = [
  {
    name: 'Alp cheese',
    description: 'Made from raw summer milk and ripened for a year in our stone cellar.',
    priceRappen: 3250,
    unit: 'kg',
    category: 'dairy',
    pictures: [
      ['cheese-wedge', 'straw'],
      ['cow', 'meadow'],
      ['snow-capped-mountain', 'sky'],
    ],
    quantities: [0.35, 0.5, 0.25, 0.8],
    afterSales: { stock: 12 },
  },
  {
    name: 'Sourdough loaf',
    description: 'Wheat and rye from the wood-fired oven, about 750 g.',
    priceRappen: 760,
    unit: 'piece',
    category: 'bakery',
    pictures: [['bread', 'crust']],
    quantities: [2, 1, 3],
    afterSales: { stock: 0 },
  },
  {
    name: 'Carrots',
    description: 'Pulled the evening before, with their greens.',
    priceRappen: 450,
    unit: 'bunch',
    category: 'vegetables',
    pictures: [['carrot', 'meadow']],
    quantities: [2, 1],
    afterSales: { stock: null },
  },
  {
    name: 'Forest honey',
    description: 'Dark and malty, from our hives among the firs. Jar of 500 g.',
    priceRappen: 1650,
    unit: 'piece',
    category: 'preserves',
    pictures: [
      ['honey-pot', 'straw'],
      ['honeybee', 'sky'],
    ],
    quantities: [1, 1, 2],
    afterSales: { stock: 31 },
  },
  {
    name: 'Apple juice',
    description: 'Cloudy, from old orchard trees. Back after the next pressing.',
    priceRappen: 380,
    unit: 'litre',
    category: 'drinks',
    pictures: [['red-apple', 'berry']],
    quantities: [2, 5, 3],
    afterSales: { stock: 40, status: 'paused' },
  },
  {
    name: 'Free-range eggs',
    description: 'A box of six, from hens that follow the cows across the pasture.',
    priceRappen: 540,
    unit: 'piece',
    category: 'eggs',
    pictures: [
      ['egg', 'sky'],
      ['chicken', 'straw'],
    ],
    quantities: [1, 2],
    afterSales: { stock: 48 },
  },
  {
    name: 'Smoked bacon',
    description: 'Smoked over beech wood for three weeks, and sliced as you like it.',
    priceRappen: 495,
    unit: '100g',
    category: 'meat',
    pictures: [['bacon', 'crust']],
    quantities: [2, 1.5, 3],
    afterSales: { stock: 35 },
  },
  {
    name: 'Alp butter',
    description: 'Churned from soured cream and shaped by hand.',
    priceRappen: 290,
    unit: '100g',
    category: 'dairy',
    pictures: [['butter', 'sky']],
    quantities: [2, 2.5, 5],
    afterSales: { stock: 24 },
  },
  {
    name: 'Raclette potatoes',
    description: 'Small and waxy, to boil in their skins.',
    priceRappen: 325,
    unit: 'kg',
    category: 'vegetables',
    pictures: [['potato', 'straw']],
    quantities: [0.7, 2.5, 1.5],
    afterSales: { stock: 120 },
  },
  {
    name: 'Hay milk',
    description: 'This morning’s, gently pasteurised. Bring your own bottle.',
    priceRappen: 210,
    unit: 'litre',
    category: 'dairy',
    pictures: [['glass-of-milk', 'meadow']],
    quantities: [1, 2, 1.5],
    afterSales: { stock: 3 },
  },
];

export type ListedProduct = Product & { id: string };

/** They start active and unlimited, so that every reservation of the past goes through. */
export async function listProducts(shop: Shop, clock: Clock): Promise<ListedProduct[]> {
  const listed: ListedProduct[] = [];
  for (const product of PRODUCTS) {
    const { name, description, priceRappen, unit, category } = product;
    const listedAt = clock.now() - (100 - listed.length) * millisecondsInDay;
    const offer = await clock.at(listedAt, () =>
      shop.addOffer({ name, description, priceRappen, unit, category }),
    );
    for (const picture of product.pictures) await shop.addPhoto(offer, await drawPicture(...picture));
    listed.push({ ...product, id: offer.id });
  }
  return listed;
}

export async function takeStock(shop: Shop, products: ListedProduct[]) {
  for (const product of products) await shop.editOffer(product, { ...product.afterSales, baseStock: null });
}
