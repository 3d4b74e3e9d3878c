# Each key is described in ../../town-data.ts.

- name: Withenford Market
  amenity: marketplace
  position: -7,19
  opening_hours: We,Fr,Sa 08:00-15:00
  wheelchair: yes
  email: hello@withenford-market.example
  website: https://withenford-market.example
  description: >-
    Held by a charter of 1227. Forty stalls sell cheese, perry, plants and socks; the prices fall
    and the shouting rises after two o'clock.
  pictures:
    - { scene: market-stall, light: day, caption: Fruit and vegetables from the valley }
    - { scene: market-square, light: sunset, caption: The last customers of the day }

- name: Foxed & Bound
  shop: books
  address: 1 Church Street
  opening_hours: Mo-Sa 09:30-17:30; Su 11:00-16:00
  wheelchair: limited
  phone: +44 1632 960261
  email: hello@foxed-and-bound.example
  website: https://foxed-and-bound.example
  description: >-
    New books downstairs, old ones on three crooked floors above. The cat is called Errata and is
    usually in Poetry.
  shopfront: { paint: green, display: books, light: day }

- name: Inkwell & Quire
  shop: stationery
  address: 8 High Street
  opening_hours: Mo-Sa 09:00-17:00
  wheelchair: yes
  phone: +44 1632 960268
  website: https://inkwell-and-quire.example
  description: Fountain pens to try, marbled paper by the sheet and ink mixed to order.
  shopfront: { paint: navy, display: stationery, light: morning }

- name: The Mousetrap
  shop: cheese
  address: 3 Butter Lane
  opening_hours: Tu-Sa 09:00-17:00
  wheelchair: yes
  phone: +44 1632 960275
  email: hello@mousetrap.example
  website: https://mousetrap.example
  description: >-
    Eighty British cheeses, among them Withen Blue, which ripens in a tunnel under the castle.
    Tasting is expected.
  shopfront: { paint: cream, display: cheese, light: day }

- name: Bufton & Sons
  shop: butcher
  address: 5 Sheep Street
  opening_hours: Mo-Tu,Th-Fr 07:30-17:00; We,Sa 07:30-13:00
  wheelchair: yes
  phone: +44 1632 960282
  description: Prize sausages and hand-raised pork pies. The sons are now in their sixties.

- name: Pippin's Greengrocery
  shop: greengrocer
  address: 3 High Street
  opening_hours: Mo-Sa 08:00-17:30
  wheelchair: yes
  phone: +44 1632 960289
  description: Two dozen kinds of apple in autumn, each labelled with its orchard.
  shopfront: { paint: green, display: fruit, light: morning }

- name: Sweet William
  shop: florist
  address: 3 Bridge Street
  opening_hours: Mo-Sa 08:30-17:00
  wheelchair: yes
  phone: +44 1632 960296
  email: hello@sweet-william.example
  website: https://sweet-william.example
  description: Garden flowers from a walled plot behind the vicarage, tied while you wait.
  shopfront: { paint: teal, display: flowers, light: morning }

- name: Humbug's
  shop: confectionery
  address: 6 Castle Street
  opening_hours: Mo-Su 10:00-17:30
  wheelchair: limited
  website: https://humbugs.example
  description: Two hundred jars, brass scales and endless patience with small customers.
  shopfront: { paint: rose, display: sweets, light: sunset }

- name: Vine & Press
  shop: wine
  address: 11 High Street
  opening_hours: Tu-Sa 10:00-19:00
  wheelchair: yes
  phone: +44 1632 960303
  email: hello@vine-and-press.example
  website: https://vine-and-press.example
  description: >-
    Small growers' wines, and farmhouse cider from the barrel. Something is always open on
    Saturdays.
  shopfront: { paint: plum, display: wine, light: day }

- name: The Tin Drummer
  shop: toys
  address: 14 High Street
  opening_hours: Mo-Sa 09:30-17:30; Dec Su 11:00-16:00
  wheelchair: yes
  phone: +44 1632 960310
  website: https://tin-drummer.example
  description: >-
    Kites, puzzles and wooden toys. Press the brass button outside to start the train in the
    window.
  shopfront: { paint: red, display: toys, light: day }

- name: Harcourt's Outfitters
  shop: clothes
  address: 4 High Street
  opening_hours: Mo-Sa 09:00-17:30; PH off
  wheelchair: yes
  phone: +44 1632 960317
  website: https://harcourts-outfitters.example
  description: Tweed, waxed cotton and good advice about the weather since 1896.
  shopfront: { paint: navy, display: clothes, light: autumn }

- name: Déjà Vu Vintage
  shop: clothes
  second_hand: only
  address: 6 Bell Lane
  opening_hours: We-Sa 10:30-17:00
  wheelchair: no
  email: hello@deja-vu-vintage.example
  description: A century of frocks, sorted by decade.
  shopfront: { paint: rose, display: clothes, light: morning }

- name: Last & Welt
  shop: shoes
  address: 19 High Street
  opening_hours: Mo-Sa 09:00-13:00,14:00-17:30
  wheelchair: yes
  phone: +44 1632 960324
  description: Walking boots fitted properly, with a cobbled ramp on which to test them.
  shopfront: { paint: mustard, display: shoes, light: autumn }

- name: Magpie Antiques
  shop: antiques
  address: 4 Silver Street
  opening_hours: Th-Sa 10:00-16:00
  wheelchair: no
  phone: +44 1632 960331
  email: hello@magpie-antiques.example
  description: Clocks, lamps and things whose purpose the owner would be glad to learn.
  shopfront: { paint: black, display: antiques, light: sunset }

- name: Freewheel Cycles
  shop: bicycle
  address: 9 Station Road
  opening_hours: Mo-Fr 08:00-18:00; Sa 09:00-16:00
  wheelchair: yes
  phone: +44 1632 960338
  email: hello@freewheel-cycles.example
  website: https://freewheel-cycles.example
  description: Same-day repairs, and a free pump chained up outside.
  shopfront: { paint: blue, display: bicycles, light: day }

- name: Gittins Ironmongery
  shop: hardware
  address: 9 Sheep Street
  opening_hours: Mo-Sa 08:00-17:00
  wheelchair: limited
  phone: +44 1632 960345
  description: Will sell you a single screw, and knows which of nine hundred drawers it is in.
  shopfront: { paint: red, display: tools, light: morning }

- name: The Castle Gift Shop
  shop: gift
  position: 120,328
  opening_hours: Mo-Su 10:00-17:00
  wheelchair: yes
  website: https://castle-gift-shop.example
  description: Wooden swords, tea towels and honey from the hives on the ramparts.
  shopfront: { paint: blue, display: gifts, light: autumn }

- name: Valley Co-operative
  shop: supermarket
  address: 14 Broad Street
  opening_hours: Mo-Sa 07:00-22:00; Su 10:00-16:00
  wheelchair: yes
  phone: +44 1632 960352
  website: https://valley-co-operative.example
  description: The town's largest food shop, owned by four thousand of its customers.

- name: Overwater Stores
  shop: convenience
  address: 40 Albion Terrace
  opening_hours: Mo-Su 06:00-23:00
  wheelchair: limited
  phone: +44 1632 960359

- name: Bridge News
  shop: newsagent
  address: 8 Bridge Street
  opening_hours: Mo-Sa 05:30-17:30; Su 06:00-12:00
  wheelchair: yes
  description: Papers, bus tickets and day permits for fishing.

- name: Clearview Opticians
  shop: optician
  address: 22 High Street
  opening_hours: Mo-Fr 09:00-12:30,13:30-17:30; Sa 09:00-12:30
  wheelchair: yes
  phone: +44 1632 960366
  website: https://clearview-opticians.example

- name: Spark & Signal
  shop: electronics
  address: 20 Sheep Street
  opening_hours: Mo-Sa 09:30-17:30
  wheelchair: yes
  phone: +44 1632 960373
  website: https://spark-and-signal.example
  description: Chargers, adaptors and cracked screens mended within the hour.

- name: Meadowsweet Soapery
  shop: cosmetics
  address: 9 Butter Lane
  wheelchair: yes
  website: https://meadowsweet-soapery.example
  description: Soap made with ewes' milk and cut from the block.

- name: Victoria Arcade
  shop: mall
  address: 7 High Street
  opening_hours: Mo-Sa 08:30-18:00; Su 10:30-16:30
  wheelchair: yes
  website: https://victoria-arcade.example
  description: >-
    Five tiny shops under a glass roof of 1884. A notice still forbids whistling, running and the
    opening of umbrellas.
  shopfront: { paint: teal, display: gifts, light: night }

- name: Zoë Adair Jewellery
  shop: jewelry
  address: 7 High Street
  opening_hours: Tu-Sa 10:00-17:00
  wheelchair: yes
  phone: +44 1632 960380
  email: hello@zoe-adair-jewellery.example
  website: https://zoe-adair-jewellery.example
  description: >-
    Silver cast from leaves and seed heads gathered along the river. In Victoria Arcade.

- name: Second Spin Records
  shop: music
  address: 7 High Street
  opening_hours: We-Sa 10:00-18:00; Su 11:00-16:00
  wheelchair: limited
  website: https://second-spin-records.example
  description: Ten thousand records and one listening booth. In Victoria Arcade.

- name: The Button Box
  shop: fabric
  address: 7 High Street
  opening_hours: Mo-Sa 09:30-16:30
  wheelchair: yes
  phone: +44 1632 960387
  description: Ribbon, thread and a match for the one you lost. In Victoria Arcade.

- name: Brim & Feather
  shop: clothes
  address: 7 High Street
  opening_hours: Th-Sa 10:00-17:00
  wheelchair: yes
  phone: +44 1632 960394
  email: hello@brim-and-feather.example
  description: Hats for weddings, races and rain. In Victoria Arcade.

- name: Penny Black Stamps
  shop: collector
  address: 7 High Street
  wheelchair: yes
  phone: +44 1632 960401
  description: Stamps, coins and old postcards of the town. In Victoria Arcade.
