import type { Category } from '../schemas/content';

type CategoryRow = readonly [id: string, icon: string, en: string, de: string, fr: string];

export const SIGHTS_CATEGORY_ID = 'sights';

const TOP_LEVEL_ROWS = [
  [SIGHTS_CATEGORY_ID, 'castle', 'Sights', 'Sehenswertes', 'À voir'],
  ['food', 'silverware-fork-knife', 'Food and drink', 'Essen und Trinken', 'Boire et manger'],
  ['retail', 'shopping', 'Retail', 'Einkaufen', 'Commerces'],
  ['facilities', 'information', 'Facilities', 'Einrichtungen', 'Équipements'],
  ['infrastructure', 'bus', 'Infrastructure', 'Infrastruktur', 'Infrastructures'],
  ['trade', 'briefcase', 'Trade and business', 'Handwerk und Gewerbe', 'Artisans et services'],
] as const satisfies CategoryRow[];

/** Ordered by how often visitors look for them. A name also labels a place that has none. */
const SUB_CATEGORY_ROWS = {
  sights: [
    ['museum', 'bank', 'Museum', 'Museum', 'Musée'],
    ['castle', 'castle', 'Castle', 'Schloss und Burg', 'Château'],
    ['landmark', 'star-four-points', 'Landmark', 'Sehenswürdigkeit', 'Site remarquable'],
    ['church', 'church', 'Church', 'Kirche', 'Église'],
    ['viewpoint', 'binoculars', 'Viewpoint', 'Aussichtspunkt', 'Point de vue'],
    ['park', 'tree', 'Park and garden', 'Park und Garten', 'Parc et jardin'],
    ['historic-site', 'pillar', 'Historic site', 'Historischer Ort', 'Site historique'],
    ['square', 'city-variant', 'Square', 'Platz', 'Place'],
    ['gallery', 'image-frame', 'Gallery', 'Galerie', 'Galerie'],
    ['zoo', 'elephant', 'Zoo and aquarium', 'Zoo und Aquarium', 'Zoo et aquarium'],
    ['monument', 'chess-rook', 'Monument', 'Denkmal', 'Monument'],
    ['artwork', 'palette', 'Public art', 'Kunstwerk', 'Œuvre d’art'],
    ['fountain', 'fountain', 'Fountain', 'Brunnen', 'Fontaine'],
    ['nature', 'image-filter-hdr', 'Nature', 'Natur', 'Nature'],
    ['beach', 'beach', 'Beach', 'Strand', 'Plage'],
    ['worship', 'hands-pray', 'Place of worship', 'Gotteshaus', 'Lieu de culte'],
  ],
  food: [
    ['restaurant', 'silverware-fork-knife', 'Restaurant', 'Restaurant', 'Restaurant'],
    ['cafe', 'coffee', 'Café', 'Café', 'Café'],
    ['bakery', 'food-croissant', 'Bakery', 'Bäckerei', 'Boulangerie'],
    ['fast-food', 'hamburger', 'Fast food', 'Imbiss', 'Restauration rapide'],
    ['pub', 'glass-mug-variant', 'Pub', 'Kneipe', 'Pub'],
    ['bar', 'glass-cocktail', 'Bar', 'Bar', 'Bar'],
    ['ice-cream', 'ice-cream', 'Ice cream', 'Eisdiele', 'Glacier'],
    ['beer-garden', 'beer', 'Beer garden', 'Biergarten', 'Brasserie en plein air'],
    ['nightclub', 'music', 'Nightclub', 'Club', 'Boîte de nuit'],
  ],
  retail: [
    ['supermarket', 'cart', 'Supermarket', 'Supermarkt', 'Supermarché'],
    ['fashion', 'tshirt-crew', 'Fashion', 'Mode', 'Mode'],
    ['gifts', 'gift', 'Gifts and souvenirs', 'Geschenke und Souvenirs', 'Cadeaux et souvenirs'],
    ['books', 'book-open-variant', 'Books', 'Bücher', 'Librairie'],
    ['groceries', 'basket', 'Groceries and deli', 'Lebensmittel und Feinkost', 'Épicerie'],
    ['market', 'storefront', 'Market', 'Markt', 'Marché'],
    ['drugstore', 'lipstick', 'Health and beauty', 'Drogerie und Pflege', 'Santé et beauté'],
    ['shoes', 'shoe-formal', 'Shoes and bags', 'Schuhe und Taschen', 'Chaussures et sacs'],
    ['jewellery', 'diamond-stone', 'Jewellery', 'Schmuck und Uhren', 'Bijouterie'],
    ['drinks', 'bottle-wine', 'Wine and drinks', 'Wein und Getränke', 'Vins et boissons'],
    ['mall', 'shopping', 'Shopping centre', 'Einkaufszentrum', 'Centre commercial'],
    ['kiosk', 'newspaper', 'Kiosk', 'Kiosk', 'Kiosque'],
    ['electronics', 'cellphone', 'Electronics', 'Elektronik', 'Électronique'],
    ['optician', 'glasses', 'Optician', 'Optiker', 'Opticien'],
    ['florist', 'flower', 'Flowers', 'Blumen', 'Fleuriste'],
    ['home', 'sofa', 'Home and garden', 'Haus und Garten', 'Maison et jardin'],
    ['toys', 'puzzle', 'Toys and hobbies', 'Spielwaren und Hobby', 'Jouets et loisirs'],
    ['stationery', 'pencil', 'Stationery', 'Schreibwaren', 'Papeterie'],
    ['sports-shop', 'bike', 'Sports and bikes', 'Sport und Fahrräder', 'Sport et vélos'],
    ['antiques', 'lamp', 'Art and antiques', 'Kunst und Antiquitäten', 'Art et antiquités'],
    ['shop', 'store', 'Specialist shop', 'Fachgeschäft', 'Magasin spécialisé'],
  ],
  facilities: [
    ['toilets', 'human-male-female', 'Toilets', 'Toiletten', 'Toilettes'],
    ['pharmacy', 'pill', 'Pharmacy', 'Apotheke', 'Pharmacie'],
    ['atm', 'cash', 'Cash machine', 'Geldautomat', 'Distributeur de billets'],
    ['tourist-info', 'information', 'Tourist information', 'Touristinfo', 'Office de tourisme'],
    ['hotel', 'bed', 'Hotel', 'Hotel', 'Hôtel'],
    ['guest-house', 'home-heart', 'Guest house and hostel', 'Pension und Hostel', 'Hébergement'],
    ['drinking-water', 'water', 'Drinking water', 'Trinkwasser', 'Eau potable'],
    ['playground', 'slide', 'Playground', 'Spielplatz', 'Aire de jeux'],
    ['theatre', 'drama-masks', 'Theatre and events', 'Theater und Bühne', 'Théâtre et spectacles'],
    ['cinema', 'movie-open', 'Cinema', 'Kino', 'Cinéma'],
    ['doctor', 'stethoscope', 'Doctor and therapy', 'Arzt und Therapie', 'Médecin et soins'],
    ['dentist', 'tooth', 'Dentist', 'Zahnarzt', 'Dentiste'],
    ['hospital', 'hospital-building', 'Hospital', 'Krankenhaus', 'Hôpital'],
    ['police', 'police-badge', 'Police', 'Polizei', 'Police'],
    ['bank', 'piggy-bank', 'Bank', 'Bank', 'Banque'],
    ['post-office', 'email', 'Post office', 'Post', 'Bureau de poste'],
    ['library', 'bookshelf', 'Library', 'Bibliothek', 'Bibliothèque'],
    ['swimming', 'swim', 'Swimming pool', 'Schwimmbad', 'Piscine'],
    ['sports', 'run', 'Sport and leisure', 'Sport und Freizeit', 'Sport et loisirs'],
    ['campsite', 'tent', 'Campsite', 'Campingplatz', 'Camping'],
    ['public-office', 'town-hall', 'Public office', 'Behörde', 'Service public'],
    ['education', 'school', 'Education', 'Bildung', 'Enseignement'],
    ['community', 'account-group', 'Community', 'Soziales und Vereine', 'Vie associative'],
  ],
  infrastructure: [
    ['parking', 'parking', 'Parking', 'Parkplatz', 'Parking'],
    ['bus-stop', 'bus', 'Bus stop', 'Bushaltestelle', 'Arrêt de bus'],
    ['tram-stop', 'tram', 'Tram stop', 'Straßenbahnhaltestelle', 'Arrêt de tram'],
    ['station', 'train', 'Station', 'Bahnhof', 'Gare'],
    ['taxi', 'taxi', 'Taxi rank', 'Taxistand', 'Station de taxis'],
    ['bike-rental', 'bicycle', 'Bike rental', 'Fahrradverleih', 'Location de vélos'],
    ['ferry', 'ferry', 'Boats and ferries', 'Boote und Fähren', 'Bateaux et navettes'],
    ['charging', 'ev-station', 'Charging station', 'Ladestation', 'Borne de recharge'],
    ['fuel', 'gas-station', 'Petrol station', 'Tankstelle', 'Station-service'],
    ['car-rental', 'car-key', 'Car rental', 'Autovermietung', 'Location de voitures'],
  ],
  trade: [
    ['hairdresser', 'content-cut', 'Hairdresser', 'Friseur', 'Coiffeur'],
    ['beauty', 'spa', 'Beauty and wellness', 'Kosmetik und Wellness', 'Beauté et bien-être'],
    ['craft', 'hammer-wrench', 'Crafts and repairs', 'Handwerk', 'Artisan'],
    ['laundry', 'washing-machine', 'Laundry', 'Wäscherei', 'Laverie et pressing'],
    ['travel-agency', 'airplane', 'Travel agency', 'Reisebüro', 'Agence de voyages'],
    ['printing', 'printer', 'Print and photo', 'Druck und Foto', 'Impression et photo'],
    ['car-service', 'car-wrench', 'Cars and garages', 'Autohaus und Werkstatt', 'Automobile'],
    ['legal', 'scale-balance', 'Legal and finance', 'Recht und Finanzen', 'Droit et finance'],
    ['estate-agent', 'home-city', 'Estate agent', 'Immobilien', 'Agence immobilière'],
    ['company', 'briefcase', 'Company', 'Unternehmen', 'Entreprise'],
  ],
} as const satisfies Record<(typeof TOP_LEVEL_ROWS)[number][0], CategoryRow[]>;

export type BuiltInSubCategoryId =
  (typeof SUB_CATEGORY_ROWS)[keyof typeof SUB_CATEGORY_ROWS][number][0];

function buildCategories(rows: readonly CategoryRow[], parentId: string | null): Category[] {
  return rows.map(([id, icon, name], index) => ({
    id,
    name,
    icon,
    parentId,
    sortOrder: index + 1,
  }));
}

export const BUILT_IN_CATEGORIES: Category[] = [
  ...buildCategories(TOP_LEVEL_ROWS, null),
  ...TOP_LEVEL_ROWS.flatMap(([parentId]) => buildCategories(SUB_CATEGORY_ROWS[parentId], parentId)),
];

const NAMES_BY_CATEGORY_ID = new Map<string, Partial<Record<string, string>>>(
  [...TOP_LEVEL_ROWS, ...Object.values(SUB_CATEGORY_ROWS).flat()].map(([id, , en, de, fr]) => [
    id,
    { en, de, fr },
  ]),
);

/**
 * Returns the name of `category` in `language`, a tag such as "de" or "fr-CH". A category that the
 * operator created or renamed keeps its name.
 */
export function getCategoryName(category: Pick<Category, 'id' | 'name'>, language: string): string {
  const names = NAMES_BY_CATEGORY_ID.get(category.id);
  if (names?.en !== category.name) return category.name;
  return names[language.split('-')[0]] ?? category.name;
}
