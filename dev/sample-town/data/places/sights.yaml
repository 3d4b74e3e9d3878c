# Each key is described in ../../town-data.ts.

- name: Withenford Castle
  historic: castle
  tourism: attraction
  building: castle
  outline: 110,316 100,320 98,328 86,328 80,338 86,346 84,372 78,380 86,392 98,388 140,390 150,396 162,386 156,374 160,344 166,334 158,322 146,326 124,326 120,318
  opening_hours: Apr-Oct Mo-Su 10:00-18:00; Nov-Mar Mo-Su 10:00-16:00; Dec 25 off
  wheelchair: limited
  phone: +44 1632 960107
  email: hello@withenford-castle.example
  website: https://withenford-castle.example
  description: >-
    Begun in 1138 to guard the ford, besieged twice and taken once, by a cook who left the postern
    open. The keep still has its roof, its great hall and a view of three counties. Castle Steps
    are the short way up, all 142 of them; Castle Drive is longer and step-free.
  pictures:
    - { scene: castle-hill, light: sunset, caption: The castle above the roofs of the old town }
    - { scene: castle-steps, light: day, caption: The last flight of Castle Steps }
    - { scene: valley, light: morning, caption: The castle and the valley from Beacon Hill }
    - { scene: castle-hill, light: night, caption: The keep by moonlight }

- name: St Aldith's Church
  amenity: place_of_worship
  religion: christian
  denomination: anglican
  building: church
  outline: -20,108 -24,109 -24,118 -42,118 -42,134 -8,134 -8,141 2,141 2,132 16,132 16,120 2,120 2,113 -8,113 -8,118 -16,118 -16,109
  opening_hours: Mo-Sa 08:00-18:00; Su 12:00-17:00
  wheelchair: yes
  phone: +44 1632 960114
  website: https://st-aldiths-church.example
  description: >-
    Wool merchants paid for the 58-metre spire and had their sheep carved on the pew ends in
    return. Come in the late afternoon, when the rose window throws its colours the whole length
    of the nave. The bell-ringers practise on Tuesday evenings.
  pictures:
    - { scene: churchyard, light: day, caption: St Aldith's from the churchyard }
    - { scene: church-street, light: sunset, caption: The spire at the top of Church Street }
    - { scene: rose-window, light: day, caption: The rose window of 1340 }
    - { scene: churchyard, light: autumn, caption: The churchyard in October }

- name: Old Bridge
  highway: pedestrian
  bridge: yes
  layer: 1
  tourism: attraction
  line: -28,-162 -32,-218
  opening_hours: 24/7
  wheelchair: yes
  description: >-
    Sandstone arches replaced the ford in 1362, after a bishop lost his baggage in it. The
    recesses over the piers were built for dodging carts and are now the best places in town from
    which to spot a kingfisher.
  pictures:
    - { scene: old-bridge, light: day, caption: 'The Old Bridge, with the town behind it' }
    - { scene: bridge-arch, light: morning, caption: Rowing under the middle arch }
    - { scene: old-bridge, light: sunset, caption: Sunset from Riverside Walk }
    - { scene: old-bridge, light: night, caption: Lamplight on the Withen }

- name: Jubilee Bridge
  highway: secondary
  bridge: yes
  layer: 1
  tourism: attraction
  line: 383,-92 417,-148
  wheelchair: yes
  description: >-
    Cast at the Overwater foundry for the jubilee of 1887 and finished just in time for the one in
    1897. The town votes on its colour every ten years and has chosen red each time.
  pictures:
    - { scene: jubilee-bridge, light: morning, caption: A narrowboat passes under the iron span }
    - { scene: jubilee-bridge, light: autumn, caption: The bridge from the towpath }
    - { scene: jubilee-bridge, light: night, caption: The span after dark }

- name: West Gate
  historic: city_gate
  tourism: attraction
  position: -290,30
  opening_hours: 24/7
  wheelchair: yes
  description: >-
    The last of the four town gates has been a toll house, a gaol and a home for a family of nine.
    The grooves of the portcullis can still be seen in the arch, beside the scrapes left by a
    circus van in 1926.
  pictures:
    - { scene: west-gate, light: day, caption: West Gate and the town wall }
    - { scene: gate-street, light: sunset, caption: Looking west along High Street }
    - { scene: west-gate, light: night, caption: The gate at curfew }

- name: Withenford Museum
  tourism: museum
  building: museum
  outline: 66,14 96,19 92,44 62,39
  address: 2 Sheep Street
  opening_hours: Tu-Su 10:00-17:00; PH 11:00-16:00
  wheelchair: yes
  phone: +44 1632 960121
  email: hello@withenford-museum.example
  website: https://withenford-museum.example
  description: >-
    The former Wool Exchange holds four hundred million years of local history, from an ammonite
    the size of a cartwheel to the last bus ticket sold by a conductor. Entry is free, and
    children can borrow a fossil hunter's satchel at the desk.
  pictures:
    - { scene: museum, light: day, caption: The portico of the former Wool Exchange }
    - { scene: museum-gallery, light: day, caption: The Great Withen Ammonite }
    - { scene: museum, light: night, caption: A late opening }

- name: Market Square
  highway: pedestrian
  area: yes
  houses: terraced
  outline: -43,4 -38,32 -5,38 34,36 42,0 36,-30 -8,-34 -40,-26
  wheelchair: yes
  description: >-
    Seven streets meet here, and no two of the houses between them are the same age. Cars were
    banished in 1994, since when the café tables have advanced by about a metre a year.
  pictures:
    - { scene: market-square, light: day, caption: 'The square, the spire and the castle' }

- name: Market Cross
  historic: monument
  tourism: attraction
  position: 11,20
  opening_hours: 24/7
  wheelchair: yes
  description: >-
    Farmers' wives sold butter in the shade of this roof from 1604. It is still where everyone in
    Withenford arranges to meet, and the town crier reads the week's notices from its steps at
    noon on Saturdays.
  pictures:
    - { scene: market-square, light: morning, caption: The cross on a market morning }
    - { scene: market-square, light: night, caption: The square on a summer night }

- name: Guildhall
  tourism: attraction
  position: 46,-17
  address: 24 Market Square
  opening_hours: Mo-Fr 09:00-16:30; PH off
  wheelchair: yes
  phone: +44 1632 960128
  email: hello@guildhall.example
  website: https://guildhall.example
  description: >-
    The council has met behind this brick front since 1712. Its clock runs two minutes fast by a
    resolution of 1861, so that nobody need miss the train. Ask at the desk to see the panelled
    courtroom.
  pictures:
    - { scene: guildhall, light: day, caption: The Guildhall and its clock }
    - { scene: guildhall, light: sunset, caption: Evening on the east side of the square }

- name: Abbot's Mill
  tourism: museum
  building: yes
  outline: -304,-148 -320,-150 -319,-171 -288,-173 -289,-150
  opening_hours: We-Su 10:30-16:30
  wheelchair: limited
  phone: +44 1632 960135
  website: https://abbots-mill.example
  description: >-
    A working watermill on a site named in Domesday Book. The wheel turns whenever the river
    allows, and the miller sells the morning's flour, still warm, in paper bags.
  pictures:
    - { scene: mill, light: day, caption: The mill from Lammas Meadow }
    - { scene: mill-wheel, light: morning, caption: The wheel at work }
    - { scene: mill, light: autumn, caption: Autumn on the mill pool }

- name: Priory Park
  leisure: park
  outline: 312,42 430,30 550,75 600,170 572,284 515,308 445,315 285,272 262,190 283,108
  opening_hours: Apr-Sep 07:00-21:00; Oct-Mar 07:30-17:30
  wheelchair: yes
  website: https://priory-park.example
  description: >-
    The monks' fishpond, an avenue of chestnuts and the only bandstand in the county with a
    weathervane shaped like a trombone. The town band plays on summer Sundays at three.
  pictures:
    - { scene: park-pond, light: day, caption: The bandstand across Monks' Pond }
    - { scene: park-avenue, light: autumn, caption: Chestnut Walk in autumn }
    - { scene: park-pond, light: sunset, caption: The pond at closing time }

- name: Priory Ruins
  historic: ruins
  position: 345,140
  wheelchair: limited
  description: >-
    One wall of the priory church outlived the Dissolution because a farmer found it useful for
    growing pears against. Plays are staged on the lawn in July.
  pictures:
    - { scene: priory-ruins, light: day, caption: The ruins from the lawn }
    - { scene: priory-ruins, light: sunset, caption: The sun sets through the great window }

- name: Beacon Hill Viewpoint
  tourism: viewpoint
  position: 570,545
  opening_hours: 24/7
  wheelchair: no
  description: >-
    A muddy ten minutes through the wood ends at a bench with the whole valley in front of it.
    Balloons take off from Lammas Meadow on still mornings.
  pictures:
    - { scene: valley, light: day, caption: The Withen valley }
    - { scene: valley, light: sunset, caption: An evening flight }

- name: Wool Quay
  tourism: attraction
  position: 95,-166
  wheelchair: yes
  description: >-
    Barges once left here for the coast, loaded with fleeces. The merchants painted their houses
    in different colours so that bargemen who could not read would find the right door.
  pictures:
    - { scene: quay, light: day, caption: Merchants' houses on the quay }
    - { scene: quay, light: night, caption: The quay from Overwater }

- name: Chloë Marchant Gallery
  tourism: gallery
  address: 7 Silver Street
  opening_hours: We-Sa 11:00-17:00
  wheelchair: yes
  email: hello@chloe-marchant-gallery.example
  website: https://chloe-marchant-gallery.example
  description: >-
    Landscapes, linocuts and studio pottery by people who live within a day's walk. The show
    changes every six weeks.
  shopfront: { paint: cream, display: pottery, light: day }

- name: The Drover and His Dog
  tourism: artwork
  artwork_type: statue
  position: -22,-6
  wheelchair: yes
  description: >-
    A life-size bronze of 1988. The dog's nose shines because schoolchildren rub it before exams.

- name: Temperance Fountain
  amenity: fountain
  position: -200,12
  wheelchair: yes
  description: >-
    Given in 1879 by Miss Honoria Pell, who had it placed exactly halfway between two public
    houses.

- name: Overwater Methodist Chapel
  amenity: place_of_worship
  religion: christian
  denomination: methodist
  address: 4 Chapel Street
  opening_hours: Su 10:00-12:30
  wheelchair: yes
  phone: +44 1632 960142
  description: Foundrymen cast the gallery's columns in their own time, and each signed his.

- name: The Worshipful Company of Glovers and Leatherworkers' Heritage Gallery
  tourism: museum
  address: 3 Glovers' Lane
  opening_hours: '"Ring the bell when the flag is out"'
  wheelchair: no
  phone: +44 1632 960149
  description: >-
    Two rooms, eleven hundred gloves and a volunteer who knows the story of each. The smallest
    pair fits inside a walnut shell.
