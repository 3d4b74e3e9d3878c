# Each key is described in ../../town-data.ts.

- name: Café Amélie
  amenity: cafe
  cuisine: french
  address: 7 Market Square
  opening_hours: Mo-Sa 07:30-18:00; Su 09:00-16:00
  wheelchair: yes
  phone: +44 1632 960156
  email: hello@cafe-amelie.example
  website: https://cafe-amelie.example
  description: >-
    Bowls of coffee, a proper tarte Tatin and the sunniest tables on the square. Blankets come out
    in October.
  shopfront: { paint: teal, display: coffee, light: day }
  pictures:
    - { scene: coffee-table, light: day, caption: Breakfast on the square }

- name: The Copper Kettle
  amenity: cafe
  cuisine: tea
  address: 15 Market Square
  opening_hours: Tu-Su 10:00-17:00
  wheelchair: limited
  phone: +44 1632 960163
  website: https://copper-kettle.example
  description: >-
    Thirty loose-leaf teas, and scones that arrive with the jam and cream apart so as not to take
    sides.
  shopfront: { paint: plum, display: tea, light: morning }

- name: Boathouse Café
  amenity: cafe
  address: 5 The Quay
  opening_hours: Mar-Oct Mo-Su 09:00-18:00; Nov-Feb Sa-Su 10:00-15:00
  wheelchair: yes
  phone: +44 1632 960170
  website: https://boathouse-cafe.example
  description: >-
    Bacon rolls for the rowers at nine and lemon cake for everyone else after that. The swans are
    not to be trusted.
  shopfront: { paint: blue, display: coffee, light: sunset }

- name: Café São Bento
  amenity: cafe
  cuisine: portuguese
  address: 6 Station Road
  opening_hours: Mo-Sa 06:00-16:00
  wheelchair: yes
  phone: +44 1632 960177
  description: Inês bakes custard tarts on the hour, and the queue forms at five to.
  shopfront: { paint: mustard, display: coffee, light: morning }

- name: Platform One Café
  amenity: cafe
  position: 22,-492
  opening_hours: Mo-Fr 05:45-14:00; Sa 07:00-13:00
  wheelchair: yes
  description: >-
    The old ladies' waiting room, with its coal fire and a tea urn older than the staff.
  pictures:
    - { scene: coffee-table, light: day, caption: Breakfast before the first train }

- name: Bandstand Café
  amenity: cafe
  position: 445,88
  opening_hours: Apr-Sep 10:00-17:30
  wheelchair: yes
  description: A hatch, a dozen deckchairs and bags of oats for the ducks.

- name: The Woolpack
  amenity: pub
  address: 1 Market Square
  opening_hours: Mo-Th 11:00-23:00, Fr-Sa 11:00-01:00, Su 12:00-22:30
  wheelchair: limited
  phone: +44 1632 960184
  email: hello@woolpack.example
  website: https://woolpack.example
  description: >-
    A coaching inn with no level floor and no bad seat. Six local ales, a log fire and a quiz on
    Wednesdays that is taken far too seriously.
  shopfront: { paint: black, display: beer, light: night }

- name: The Heron & Eel
  amenity: pub
  address: 9 The Quay
  opening_hours: Mo-Su 12:00-23:00
  wheelchair: yes
  phone: +44 1632 960191
  website: https://heron-and-eel.example
  description: >-
    Flood levels since 1795 are marked on the bar. The fish pie is worth the half-hour wait.
  shopfront: { paint: green, display: beer, light: sunset }

- name: The Railway Arms
  amenity: pub
  address: 21 Station Road
  opening_hours: Mo-Fr 16:00-23:00; Sa-Su 12:00-24:00
  wheelchair: no
  phone: +44 1632 960198
  description: Darts, dominoes and a bell that rings five minutes before the last train.

- name: Trattoria Niccolò
  amenity: restaurant
  cuisine: italian
  address: 4 Bridge Street
  opening_hours: Tu-Sa 12:00-14:30,18:00-22:30; Su 12:00-15:00
  wheelchair: yes
  phone: +44 1632 960205
  email: hello@trattoria-niccolo.example
  website: https://trattoria-niccolo.example
  description: >-
    The pasta is rolled in the window each morning. The menu is short, handwritten and not open to
    negotiation.
  shopfront: { paint: red, display: dining, light: night }
  pictures:
    - { scene: dinner-table, light: day, caption: Tagliolini with tomato and basil }

- name: The Salt Cellar
  amenity: restaurant
  cuisine: british
  address: 7 Church Street
  opening_hours: We-Sa 18:00-22:00; Su 12:00-15:30
  wheelchair: limited
  phone: +44 1632 960212
  email: hello@salt-cellar.example
  website: https://salt-cellar.example
  description: >-
    Seven tables and five courses, nearly all of it grown, reared or caught in the valley. Book
    well ahead.
  shopfront: { paint: navy, display: dining, light: sunset }

- name: Saffron House
  amenity: restaurant
  cuisine: indian
  address: 14 Sheep Street
  opening_hours: Mo-Su 17:30-23:30
  wheelchair: yes
  phone: +44 1632 960219
  website: https://saffron-house.example
  description: >-
    Sylheti home cooking from the same family since 1974. Ask for the beef with shatkora.
  shopfront: { paint: plum, display: dining, light: night }

- name: Phở Sông
  amenity: restaurant
  cuisine: vietnamese
  address: 8 Dyers' Lane
  opening_hours: Tu-Su 12:00-15:00,17:00-21:30
  wheelchair: yes
  phone: +44 1632 960226
  website: https://pho-song.example
  description: The broth simmers for two days and is usually gone by nine.

- name: Crêperie Hélène
  amenity: restaurant
  cuisine: crepe
  address: 4 Butter Lane
  opening_hours: We-Su 11:00-20:00
  wheelchair: limited
  phone: +44 1632 960233
  email: hello@creperie-helene.example
  description: Buckwheat galettes and Breton cider, served in cups as they should be.
  shopfront: { paint: blue, display: dining, light: day }

- name: Pargeter's Bakery
  shop: bakery
  address: 19 Market Square
  opening_hours: Mo-Fr 06:00-16:00; Sa 06:00-14:00; PH off
  wheelchair: yes
  phone: +44 1632 960240
  website: https://pargeters-bakery.example
  description: >-
    Home of the Withenford bun: saffron, currants and a secret kept for five generations. The
    bread is made with flour from Abbot's Mill.
  shopfront: { paint: mustard, display: bread, light: day }

- name: Crust & Crumb
  shop: bakery
  address: 31 Wharf Road
  opening_hours: Th-Su 08:00-13:00
  wheelchair: yes
  website: https://crust-and-crumb.example
  description: Sourdough and cardamom knots from a converted stable. Closes early when sold out.

- name: The Codfather's Daughter
  amenity: fast_food
  cuisine: fish_and_chips
  address: 3 Fish Street
  opening_hours: Mo-Sa 11:30-14:00,16:30-21:30
  wheelchair: yes
  phone: +44 1632 960247
  description: Haddock in beer batter, with scraps for the asking. Best eaten on the quay.

- name: Anatolia Grill
  amenity: fast_food
  cuisine: kebab
  address: 9 Broad Street
  opening_hours: Su-Th 16:00-00:30, Fr-Sa 16:00-03:00
  wheelchair: yes
  phone: +44 1632 960254
  description: Charcoal, fresh flatbread and the last light on in town.

- name: Moretti's Ices
  amenity: ice_cream
  address: 7 Bridge Street
  opening_hours: Apr-Sep Mo-Su 11:00-19:00
  wheelchair: yes
  website: https://morettis-ices.example
  description: Churned daily since 1931. Damson ripple is the one to try.
  shopfront: { paint: rose, display: ices, light: day }

- name: The Undercroft
  amenity: bar
  address: 3 Pie Corner
  opening_hours: We-Th 18:00-24:00, Fr-Sa 18:00-02:00
  wheelchair: no
  email: hello@undercroft.example
  website: https://undercroft.example
  description: >-
    Cocktails in a 13th-century wine vault, down nineteen worn steps. Jazz on Thursdays.
  shopfront: { paint: black, display: wine, light: night }

- name: Hop Yard Garden
  amenity: biergarten
  address: 7 Brewery Street
  opening_hours: May-Sep Th-Su 14:00-22:00
  wheelchair: yes
  website: https://hop-yard-garden.example
  description: Long tables under living hop bines, thirty metres from where the beer is made.

- name: The Foundry Club
  amenity: nightclub
  address: 5 Gas Street
  opening_hours: Fr-Sa 22:00-04:00
  wheelchair: yes
  website: https://foundry-club.example
  description: Bands until midnight and records after it, in the old pattern shop.
