<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Leadline simulator</title>
    <link rel="icon" href="data:," />
    <style>
      {% include "simulator/page.css" %}
    </style>
  </head>
  <body>
    <header>
      <div>
        <h1>Leadline simulator</h1>
        <p>Play the customer. Every call goes through the real scheduler, gateway and agent.</p>
      </div>
      <label>Organisation <select id="organisation"></select></label>
    </header>

    <main>
      <section class="wide">
        <h2>How the customer behaves</h2>
        <div class="scenarios" role="radiogroup" aria-label="Scenario">
          {% for name, scenario in scenarios.items %}
          <label>
            <input type="radio" name="scenario" value="{{ name }}" {{ forloop.first|yesno:"checked," }} />
            <span>{{ scenario.label }}</span>
          </label>
          {% endfor %}
        </div>
        <form id="scenario-form" class="actions">
          <button class="tonal">Use for the next call from the app</button>
          <output role="status"></output>
        </form>
      </section>

      <section>
        <h2>Post a web form</h2>
        <form id="lead-form">
          <label>Name <input name="name" autocomplete="off" /></label>
          <div class="pair">
            <label>Phone <input name="phone" type="tel" required autocomplete="off" /></label>
            <label>Email <input name="email" type="email" autocomplete="off" /></label>
          </div>
          <div class="actions"><button>Post the form</button><output role="status"></output></div>
        </form>
      </section>

      <section>
        <h2>Call the business</h2>
        <form id="inbound-form">
          <label>Agent <select name="toNumber"></select></label>
          <label>
            Caller's number (empty to withhold it)
            <input name="fromNumber" type="tel" autocomplete="off" />
          </label>
          <div class="actions"><button>Start the call</button><output role="status"></output></div>
        </form>
      </section>

      <section>
        <h2>Latest calls</h2>
        <ul id="calls" data-empty="No calls yet. Post a form to start one."></ul>
      </section>

      <section>
        <h2>Mailbox</h2>
        <ul id="mailbox" data-empty="Sign-in codes, invitations and text messages arrive here."></ul>
      </section>
    </main>

    <script type="module">
      {% include "simulator/page.js" %}
    </script>
  </body>
</html>
